import { writeFileSync } from 'node:fs';
import { hardOptions, makeEmptyScene, makeFlatPage, makeScene } from '../../test/support/scenes';
import { learnWeights, toLesson } from './lessons';

// The tests and the bench use seeds under 10,000, so they judge scenes that the weights have not met.
const seeds = (first: number, count: number): number[] => Array.from({ length: count }, (_, i) => first + i);

const lessons = [
  ...seeds(10_000, 800).map((seed) => {
    const { pixels, corners } = makeScene(seed, hardOptions(seed));
    return toLesson(pixels, corners);
  }),
  ...seeds(20_000, 300).map((seed) => toLesson(makeEmptyScene(seed, hardOptions(seed)))),
  ...seeds(30_000, 60).map((seed) => toLesson(makeFlatPage(seed))),
];

writeFileSync('src/engine/edges/weights.json', `${JSON.stringify(learnWeights(lessons), null, 2)}\n`);
