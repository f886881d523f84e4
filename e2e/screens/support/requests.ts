import type { Page, Route } from '@playwright/test';
import { API_URL } from '../../support/environment';

/** Ends an interception. */
type Restore = () => void;

/** `path` is a glob, and matches with any query. */
const interceptRequests = async (
  page: Page,
  path: string,
  handleRoute: (route: Route) => Promise<void>,
): Promise<Restore> => {
  let isActive = true;
  await page.route(`${API_URL}${path}*`, route =>
    isActive ? handleRoute(route) : route.fallback(),
  );
  return () => {
    isActive = false;
  };
};

/** Holds requests back, for a loading state. Restoring sends them on. */
export const holdRequests = async (page: Page, path: string) => {
  let releaseRequests: () => void;
  const release = new Promise<void>(resolve => (releaseRequests = resolve));
  await interceptRequests(page, path, async route => {
    await release;
    await route.fallback();
  });
  return () => releaseRequests();
};

export const failRequests = (
  page: Page,
  path: string,
  { status = 500, code = 'internal_error' } = {},
) =>
  interceptRequests(page, path, route =>
    route.fulfill({ status, json: { code, message: code } }),
  );

/** Changes the server's responses, for a state that only the passing of days brings about. */
export const editResponses = <Body>(
  page: Page,
  path: string,
  editBody: (body: Body) => void,
) =>
  interceptRequests(page, path, async route => {
    const response = await route.fetch();
    const json = await response.json();
    editBody(json);
    await route.fulfill({ response, json });
  });
