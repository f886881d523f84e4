import type { CardRef } from '../../services/api/types';

/** The same copy in another parallel. Its serial number stays only if the print run allows it. */
export const applyParallel = (copy: CardRef, version: CardRef): CardRef => {
  const wasReadFromCopy = copy.serialNumber !== null;
  const serialTotal =
    version.serialTotal ??
    (wasReadFromCopy && version.parallel ? copy.serialTotal : null);
  return {
    ...copy,
    id: version.id,
    isListed: version.isListed,
    parallel: version.parallel,
    shortPrint: version.shortPrint,
    serialTotal,
    serialNumber: serialTotal === copy.serialTotal ? copy.serialNumber : null,
  };
};
