import account from './account.json';
import common from './common.json';
import probe from './probe.json';
import projects from './projects.json';
import report from './report.json';
import sync from './sync.json';
import tap from './tap.json';
import wizard from './wizard.json';

export const en = {
  ...account,
  ...common,
  ...probe,
  ...projects,
  ...report,
  ...sync,
  ...tap,
  ...wizard,
};
