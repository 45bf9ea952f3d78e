import {searchProjects} from '../../../App/Models/ProjectList';
import {buildSampleProject} from '../../../dev/SampleData/SampleProject';

const PROJECTS = [
  {name: 'Goethestraße 12', customerName: 'Müller GmbH'},
  {name: 'Café (Süd)', customerName: 'Koehler KG'},
].map(project => buildSampleProject({project}).project);

it.each([
  ['muller', ['Goethestraße 12']],
  ['MÜLLER', ['Goethestraße 12']],
  ['mueller', ['Goethestraße 12']],
  ['Mu\u0308ller', ['Goethestraße 12']],
  ['strasse', ['Goethestraße 12']],
  [' gmbh  goethe ', ['Goethestraße 12']],
  ['köhler', ['Café (Süd)']],
  ['cafe (', ['Café (Süd)']],
  ['  ', ['Goethestraße 12', 'Café (Süd)']],
  ['müller café', []],
  ['.*', []],
])('finds for the query "%s" the projects %j', (query, expectedNames) => {
  expect(searchProjects(PROJECTS, query).map(project => project.name)).toEqual(expectedNames);
});
