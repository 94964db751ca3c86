import { describeOutlines, type Candidate, type Cues } from './cues';
import { findLines } from './lines';
import { findOutlines } from './outlines';
import { findSegments } from './segments';
import type { Survey } from './survey';
import { toTracks } from './tracks';

export function findCandidates(survey: Survey): Candidate[] {
  const tracks = toTracks(survey, findLines(findSegments(survey)));
  return describeOutlines(survey, findOutlines(tracks, survey.planes));
}

export function weigh(cues: Cues, weights: Cues): number {
  let sum = 0;
  for (const name in weights) sum += cues[name] * weights[name];
  return sum;
}

/** The best candidate. For its confidence, it gains its score and a constant, both scaled to need small weights. */
export function chooseBest<T extends { cues: Cues }>(candidates: T[], ranking: Cues): T | undefined {
  const scores = candidates.map(({ cues }) => weigh(cues, ranking));
  const score = Math.max(...scores);
  const best = candidates[scores.indexOf(score)];
  return best && { ...best, cues: { ...best.cues, score: score / 10, constant: 10 } };
}
