import { rubricScorer } from '@hearthline/server/modules/clinical/scoring/rubric-scorer';

/**
 * Returns a fixed score, or fails, for each text in `outcomes`, and uses the rubric for any other.
 * Outcomes are keyed by text so that parallel tests can share one server.
 */
export const fakeNoteScorer = {
  name: 'fake',
  /** By note text: a score, 'unreachable', or a function that returns a promise of a score. */
  outcomes: new Map(),
  requests: [],
  async scoreNote(request) {
    fakeNoteScorer.requests.push(request);
    const outcome = fakeNoteScorer.outcomes.get(request.text);
    if (outcome === undefined) return rubricScorer.scoreNote(request);
    if (outcome === 'unreachable') throw new Error('The fake scorer is set to be unreachable');
    const score = typeof outcome === 'function' ? await outcome() : outcome;
    return { score, findings: ['Add vital signs'], rubricElements: [] };
  },
};
