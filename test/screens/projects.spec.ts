import type {Page} from '@playwright/test';

import {createInsert, createUpdate} from '../../App/Models/RecordChange';
import type {TapStatus} from '../../App/Models/TapStatus';
import {ProjectListActions} from '../../App/Stores/ProjectList/Actions';
import {SyncActions} from '../../App/Stores/Sync/Actions';
import {INITIAL_SYNC_STATE} from '../../App/Stores/Sync/InitialState';
import {SAMPLE_START_MS} from '../../dev/SampleData/SampleProject';
import {captureScreen} from '../browser/captureScreen';
import {
  dispatchAction,
  getButton,
  openSignedIn,
  seedProject,
  seedRecords,
  test,
} from '../browser/Preview';

const LONG_NAME = 'Seniorenresidenz und Pflegezentrum Am Alten Wasserturm, Bauabschnitt II';
const COMPLETED = {status: 'completed', completedAt: SAMPLE_START_MS} as const;

function repeatStatus(status: TapStatus, count: number): TapStatus[] {
  return Array<TapStatus>(count).fill(status);
}

async function selectMenuItem(page: Page, menuLabel: string, itemLabel: string) {
  await getButton(page, menuLabel).click();
  await page.getByRole('menuitem', {name: itemLabel, exact: true}).click();
}

async function seedCareHome(page: Page) {
  const sample = await seedProject(page, {
    project: {createdAt: SAMPLE_START_MS + 1},
    tapCount: 240,
    statuses: [...repeatStatus('passed', 31), 'failed', 'skipped', ...repeatStatus('passed', 60)],
  });
  await seedRecords(page, [
    createInsert('contact', {
      id: 'contact-1',
      projectId: sample.project.id,
      name: 'Caretaker',
      role: 'Building services',
      phone: '+49 561 000000',
      email: 'caretaker@example.com',
      sortIndex: 0,
    }),
  ]);
  return sample;
}

test.beforeEach(({page}) => openSignedIn(page));

test('project list', async ({page, t}) => {
  await page.getByText(t('projects.emptyTitle')).waitFor();
  await captureScreen(page, 'projects-empty');
  await page.getByRole('tab', {name: t('projects.tab.archived')}).click();
  await captureScreen(page, 'projects-empty-archive');
  await page.getByRole('tab', {name: t('projects.tab.active')}).click();

  const {project} = await seedCareHome(page);
  await seedProject(page, {
    project: {name: 'Sports hall Nord', customerName: 'City of Göttingen', city: '', ...COMPLETED},
    statuses: ['passed', 'passed'],
  });
  await seedProject(page, {project: {name: LONG_NAME, ...COMPLETED}, statuses: ['passed']});
  await seedProject(page, {project: {name: 'Goethestraße 12–16'}, tapCount: 0});
  await captureScreen(page, 'projects-list');
  await getButton(page, t('projects.actionsFor', {name: project.name})).click();
  await captureScreen(page, 'projects-menu');
  await page.getByRole('menuitem', {name: t('projectActions.repeat')}).click();
  await captureScreen(page, 'projects-repeat');
  await getButton(page, t('common.cancel')).click();
  await page.getByLabel(t('projects.search')).fill('Hospital');
  await captureScreen(page, 'projects-no-match');
});

test('project list during the first pull and after a failed query', async ({page, t}) => {
  await page.getByText(t('projects.emptyTitle')).waitFor();
  await dispatchAction(
    page,
    SyncActions.statusLoaded({...INITIAL_SYNC_STATE.status, isPullIncomplete: true}),
  );
  await captureScreen(page, 'projects-pulling');
  await dispatchAction(page, ProjectListActions.loadFailed());
  await captureScreen(page, 'projects-error');
});

test('project editor and a new project', async ({page, t}) => {
  await getButton(page, t('projects.create')).click();
  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'projects-editor-errors');
  await page.getByLabel(t('projectEditor.name')).fill(LONG_NAME);
  await page.getByLabel(t('projectEditor.customerName'), {exact: true}).fill('Lindenhof gGmbH');
  await getButton(page, t('projectEditor.addContact')).click();
  await page.getByLabel(t('projectEditor.contactName'), {exact: true}).fill('Caretaker');
  await page.getByLabel(t('projectEditor.email')).fill('caretaker@example');
  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'projects-editor-contact');
  await page.getByLabel(t('projectEditor.email')).fill('caretaker@example.com');
  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'projects-detail-empty');

  await getButton(page, t('addMany.title')).click();
  await page.getByLabel(t('addMany.first')).fill('115');
  await page.getByLabel(t('addMany.last')).fill('101');
  await getButton(page, t('common.add')).click();
  await captureScreen(page, 'projects-add-many-error');
  await page.getByLabel(t('addMany.last')).fill('130');
  await captureScreen(page, 'projects-add-many');
});

test('project tree', async ({page, t}) => {
  const {project} = await seedCareHome(page);
  await getButton(page, new RegExp(`^${project.name}`)).click();
  await captureScreen(page, 'projects-detail');
  await getButton(page, new RegExp(t('projectDetail.showContacts'))).click();
  await captureScreen(page, 'projects-detail-contacts');
  await getButton(page, new RegExp(t('projectDetail.hideContacts'))).click();
  await getButton(page, t('structure.addTo', {name: 'Section A'})).click();
  await captureScreen(page, 'projects-detail-add-menu');
  await page.getByRole('menuitem', {name: t('structure.add.floor')}).click();
  await captureScreen(page, 'projects-detail-add');
  await getButton(page, t('common.cancel')).click();

  const floorMenu = t('projects.actionsFor', {name: 'Floor 1'});
  await selectMenuItem(page, floorMenu, t('structure.duplicate'));
  await captureScreen(page, 'projects-detail-duplicate');
  await getButton(page, t('common.cancel')).click();
  await selectMenuItem(page, floorMenu, t('common.delete'));
  await captureScreen(page, 'projects-detail-delete');
  await getButton(page, t('common.cancel')).click();
  await selectMenuItem(page, t('common.moreActions'), t('completion.action'));
  await captureScreen(page, 'projects-completion-blocked');
  await getButton(page, t('common.close')).click();

  await page.getByText(t('projectDetail.statusCount.failed', {value: 1})).click();
  await captureScreen(page, 'projects-detail-filter');
  await getButton(page, t('structure.showAll')).click();
  await getButton(page, t('structure.reorder')).click();
  await captureScreen(page, 'projects-detail-reorder');
});

test('deep nesting, long names and an outdated completion', async ({page}) => {
  const {project, locations, taps} = await seedProject(page, {
    project: COMPLETED,
    tapCount: 4,
    statuses: ['passed', 'failed', 'skipped'],
  });
  const unit = {...locations[1]!, id: 'unit', kind: 'unit', parentId: locations[1]!.id} as const;
  await seedRecords(page, [
    createInsert('location', {...unit, name: 'Wohngruppe Sonnenblume Süd'}),
    createUpdate('location', locations[2]!.id, {parentId: unit.id, name: 'Gemeinschaftsbad 101'}),
    createUpdate('tap', taps[0]!.id, {label: 'Waschtisch links neben dem Fenster'}),
  ]);
  await getButton(page, new RegExp(`^${project.name}`)).click();
  await captureScreen(page, 'projects-detail-outdated');
  await getButton(page, /^Shower/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'projects-detail-deep');
});

test('completion and archive', async ({page, t}) => {
  const {project} = await seedProject(page, {statuses: ['passed', 'skipped']});
  const projectCard = getButton(page, new RegExp(`^${project.name}`));
  await projectCard.click();
  await getButton(page, t('completion.action')).click();
  await page
    .getByRole('radio', {name: t('completion.yes')})
    .first()
    .click();
  await captureScreen(page, 'projects-completion');
  await getButton(page, t('completion.confirm')).last().click();
  await captureScreen(page, 'projects-detail-completed');
  await getButton(page, t('completion.closingWork')).click();
  await captureScreen(page, 'projects-closing-work');
  await getButton(page, t('common.cancel')).click();
  await selectMenuItem(page, t('projects.actionsFor', {name: 'Floor 1'}), t('structure.rename'));
  await captureScreen(page, 'projects-detail-reopen');
  await getButton(page, t('common.cancel')).click();

  await getButton(page, t('projectActions.archive')).click();
  await captureScreen(page, 'projects-confirm-archive');
  await page.getByTestId('dialog').getByRole('button').first().click();
  await page.getByText(t('projects.noActiveTitle')).waitFor();
  await captureScreen(page, 'projects-no-active');
  await page.getByRole('tab', {name: t('projects.tab.archived')}).click();
  await projectCard.click();
  await captureScreen(page, 'projects-detail-archived');
  await selectMenuItem(page, t('common.moreActions'), t('projectEditor.readOnlyTitle'));
  await captureScreen(page, 'projects-editor-archived');
});
