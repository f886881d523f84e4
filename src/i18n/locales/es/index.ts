import account from './account.json';
import batch from './batch.json';
import common from './common.json';
import errors from './errors.json';
import onboarding from './onboarding.json';
import paywall from './paywall.json';
import result from './result.json';
import scan from './scan.json';
import search from './search.json';
import settings from './settings.json';
import spreadsheets from './spreadsheets.json';
import vault from './vault.json';
import watchlist from './watchlist.json';

export const es = {
  account,
  batch,
  common,
  errors,
  onboarding,
  paywall,
  result,
  scan,
  search,
  settings,
  spreadsheets,
  vault,
  watchlist,
};
