import {getChartScale} from '../../../App/Models/ChartScale';

it.each([
  [
    [70, 72.9],
    [68, 70, 72, 74, 76],
  ],
  [
    [70, 83],
    [65, 70, 75, 80, 85],
  ],
  [
    [72, 21],
    [10, 30, 50, 70, 90],
  ],
])('covers the readings %j with the ticks %j', (tempsC, expectedTicksC) => {
  expect(getChartScale(tempsC).ticksC).toEqual(expectedTicksC);
});
