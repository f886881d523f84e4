import { lightFormat } from 'date-fns';
import type { Schemas } from '../../src/services/api/types';
import {
  AMBIGUOUS_CANDIDATES,
  CARDS,
  CERTAIN_CANDIDATES,
  createQuote,
  PRICE_SUMMARY,
  SALES_HISTORY,
} from './fixtures';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string | undefined>;
  /** The fields of a JSON or multipart body. */
  fields: Record<string, unknown>;
}

type Handler = (request: FakeRequest, pathId: string) => object | undefined;

const NOT_FOUND: Schemas['ErrorResponse'] = {
  code: 'not_found',
  message: 'The fake server has no such route or record.',
};

/** Fixed cards and quotes for a signed-out visitor. Every second scan has confidence 0.4. */
export const createFakeApi = () => {
  const candidatesByScanId = new Map<string, Schemas['Candidate'][]>();

  const isIdentified = ([best]: Schemas['Candidate'][]) =>
    best.confidence >= 0.6;

  const getQuota = (): Schemas['Quota'] => ({
    date: lightFormat(new Date(), 'yyyy-MM-dd'),
    used: [...candidatesByScanId.values()].filter(isIdentified).length,
    limit: 3,
  });

  const getScan = (id: string): Schemas['Scan'] | undefined => {
    const candidates = candidatesByScanId.get(id);
    return (
      candidates && {
        id,
        createdAt: new Date().toISOString(),
        status: isIdentified(candidates) ? 'identified' : 'ambiguous',
        errorCode: null,
        confidence: candidates[0].confidence,
        candidates,
        slab: null,
        isVerified: false,
        isBackHelpful: false,
        imageUrl: `/media/${id}`,
        thumbnailUrl: `/media/${id}?variant=thumbnail`,
        backImageUrl: null,
        backErrorCode: null,
        hasConditionEstimate: false,
        conditionEstimate: null,
        quota: getQuota(),
      }
    );
  };

  const createScan: Handler = ({ fields }) => {
    const id = String(fields.id);
    if (!candidatesByScanId.has(id)) {
      const isAmbiguous = candidatesByScanId.size % 2 === 1;
      candidatesByScanId.set(
        id,
        isAmbiguous ? AMBIGUOUS_CANDIDATES : CERTAIN_CANDIDATES,
      );
    }
    return getScan(id);
  };

  const pickCandidate: Handler = ({ fields }, id) => {
    const picked = candidatesByScanId
      .get(id)
      ?.find(({ card }) => card.id === fields.cardRefId);
    if (picked === undefined) {
      return undefined;
    }
    candidatesByScanId.set(id, [{ ...picked, confidence: 1 }]);
    return getScan(id);
  };

  const searchCards = ({ query }: FakeRequest): Schemas['CardResults'] => ({
    results: CARDS.filter(({ player }) =>
      player.toLowerCase().includes(query.q?.toLowerCase() ?? ''),
    ).map(card => ({
      card,
      price: PRICE_SUMMARY,
    })),
  });

  const routes: [RegExp, Handler][] = [
    [/^GET \/health$/, () => ({})],
    [/^GET \/quota$/, getQuota],
    [
      /^GET \/exchange-rates$/,
      (): Schemas['ExchangeRates'] => ({ asOf: null, rates: { EUR: 1 } }),
    ],
    [/^POST \/scans$/, createScan],
    [/^GET \/scans\/([^/]+)$/, (_, id) => getScan(id)],
    [/^PUT \/scans\/([^/]+)\/card$/, pickCandidate],
    [/^GET \/cards\/search$/, searchCards],
    [/^GET \/cards\/([^/]+)$/, (_, id) => CARDS.find(card => card.id === id)],
    [/^GET \/cards\/([^/]+)\/price$/, (_, id) => createQuote(id)],
    [/^GET \/cards\/[^/]+\/sales$/, () => SALES_HISTORY],
    [
      /^GET \/cards\/[^/]+\/parallels$/,
      (): Schemas['CardResults'] => ({ results: [] }),
    ],
  ];

  return (request: FakeRequest): { status: number; body: object } => {
    const requestLine = `${request.method.toUpperCase()} ${request.path}`;
    const [pattern, handler] =
      routes.find(([route]) => route.test(requestLine)) ?? [];
    const body = handler?.(request, pattern?.exec(requestLine)?.[1] ?? '');
    return body ? { status: 200, body } : { status: 404, body: NOT_FOUND };
  };
};
