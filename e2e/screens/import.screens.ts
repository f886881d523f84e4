import { writeFile } from 'node:fs/promises';
import { enterCredentials, startApp } from '../support/flows';
import { chooseFile } from '../support/phone';
import { translate, type Key } from '../support/translation';
import { test } from './support/fixtures';
import { failRequests, holdRequests } from './support/requests';

const COLLECTION_CSV = `Player,Year,Set,Card Number,Quantity,Value
Mike Trout,2020,Topps Chrome,1,2,38.00
Connor McDavid,2015,Upper Deck,201,1,640.00
Ken Griffey Jr.,1989,Upper Deck,1,1,55.00
Zyx Quorrel,1994,Panini Bundesliga,77,1,2.50
Luka Doncic,2018,Panini Prizm,280,several,90.00
`;

test('an import', async ({
  page,
  user,
  capture,
  captureAllPages,
}, testInfo) => {
  const importFile = async (button: Key, content: string) => {
    const path = testInfo.outputPath('My collection.csv');
    await writeFile(path, content);
    await chooseFile(page, path, () => user.tap(button));
  };
  await startApp(page);
  await user.openTab('vault');
  await user.tap('spreadsheets.import.fromVault');
  await capture('import-signed-out');
  await user.tap('spreadsheets.import.signIn');
  await enterCredentials(page);
  await capture('import-intro');
  await importFile('spreadsheets.import.chooseFile', '\n');
  await user.waitFor('spreadsheets.import.unreadable');
  await capture('import-unreadable');

  const releasePreview = await holdRequests(page, '/imports');
  await importFile('spreadsheets.import.chooseAnother', COLLECTION_CSV);
  await capture('import-reading');
  releasePreview();
  await user.waitFor('spreadsheets.columns.title');
  await captureAllPages('import-preview');
  await page
    .getByRole('tab', {
      name: translate('spreadsheets.statuses.rejected.label'),
    })
    .click();
  await capture('import-preview-rejected');
  await user.tapRow('spreadsheets.columns.title');
  await capture('import-columns');
  await user.close();

  const batchPath = '/imports/*/batches/';
  const restoreBatches = await failRequests(page, batchPath);
  await user.tap('spreadsheets.import.start', { count: 5 });
  await user.waitFor('spreadsheets.import.interrupted');
  await capture('import-interrupted');
  restoreBatches();
  const releaseBatches = await holdRequests(page, batchPath);
  await user.tap('spreadsheets.import.resume');
  await capture('import-progress');
  releaseBatches();
  await user.waitFor('spreadsheets.import.openVault');
  await capture('import-done');
});
