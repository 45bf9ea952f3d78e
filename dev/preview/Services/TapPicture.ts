import memoize from 'lodash/memoize';

// Larger than a stored photo, as a camera's picture is.
const WIDTH_PX = 1800;
const HEIGHT_PX = 2400;
const SCENE = {width: 300, height: 400, tileSize: 50};

/** Back to front, in the coordinates of SCENE. */
const SHAPES = [
  {color: '#B9C4C8', path: 'M10 290h280c0 80-50 110-140 110S10 370 10 290z'},
  {color: '#FFFFFF', path: 'M5 280a145 50 0 1 0 290 0a145 50 0 1 0-290 0'},
  {color: '#DDE5E8', path: 'M35 288a115 32 0 1 0 230 0a115 32 0 1 0-230 0'},
  {color: '#7D8F97', path: 'M120 305a14 5 0 1 0 28 0a14 5 0 1 0-28 0'},
  {color: '#8FCDE8', path: 'M127 168h14l2 136h-18z'},
  {color: '#6B7C84', path: 'M178 248V150h-36v20h-16v-22q0-20 20-20h62v120z'},
  {color: '#A9B7BD', path: 'M184 248V134h7v114z'},
  {color: '#52646C', path: 'M178 126v-14l-30-14 3-8 57 18v18z'},
  {color: '#C9450A', path: 'M189 117a4 4 0 1 0 8 0a4 4 0 1 0-8 0'},
];

/** A JPEG data URI of a running tap in a tiled bathroom. */
export const drawTapPicture = memoize((isLit: boolean): string => {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: WIDTH_PX,
    height: HEIGHT_PX,
  });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.scale(WIDTH_PX / SCENE.width, HEIGHT_PX / SCENE.height);
  context.fillStyle = '#F3F6F7';
  context.fillRect(0, 0, SCENE.width, SCENE.height);

  context.fillStyle = '#C5DBE0';
  for (let x = 0; x < SCENE.width; x += SCENE.tileSize) {
    for (let y = 0; y < SCENE.height; y += SCENE.tileSize) {
      context.fillRect(x + 1, y + 1, SCENE.tileSize - 2, SCENE.tileSize - 2);
    }
  }
  for (const {color, path} of SHAPES) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  if (!isLit) {
    context.fillStyle = 'rgba(16, 36, 44, 0.15)';
    context.fillRect(0, 0, SCENE.width, SCENE.height);
  }
  return canvas.toDataURL('image/jpeg');
});
