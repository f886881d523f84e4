import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [tabindex="0"], [role=button], [role=link], [role=radio], [role=checkbox], [role=tab]';

/** Describes each visible control that has no role, no name or too small a touch target. */
export const findControlFaults = (page: Page): Promise<string[]> =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => !control.closest('[aria-hidden=true]'))
          .flatMap(control => {
            const name = control.ariaLabel ?? control.innerText;
            const { offsetWidth: width, offsetHeight: height } = control;
            const faults = {
              'no role': !control.matches('button, input, textarea, [role]'),
              'no name': !/[\p{L}\p{N}]/u.test(name),
              [`${width} x ${height}`]: Math.min(width, height) < minSize,
            };
            return Object.keys(faults)
              .filter(fault => faults[fault])
              .map(fault => `${fault}: ${name || control.outerHTML}`);
          }),
      MIN_TARGET_SIZE,
    );
