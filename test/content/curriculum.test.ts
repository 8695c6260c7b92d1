import type { Problem } from '@/domain/content-schema';
import { getProblemLines } from '@/domain/diff';
import { getFrameworkProblems, getLevelProblems } from '@/domain/problem-selection';
import { isCleanProblem } from '@/domain/scoring';
import { FRAMEWORKS, LEVELS } from '@/domain/taxonomy';
import { FRAMEWORK_AREAS } from '@/scripts/content/curriculum';

import { content } from '../real-content';

const { problems, topics, glossary } = content;

describe.each(FRAMEWORKS)('%s', (framework) => {
  const frameworkProblems = getFrameworkProblems(problems, framework);

  it('has 12 beginner, 10 intermediate and 10 advanced problems', () => {
    expect(LEVELS.map((level) => getLevelProblems(problems, framework, level).length)).toEqual([
      12, 10, 10,
    ]);
  });

  it('has 6 problems whose correct answer is approval', () => {
    expect(frameworkProblems.filter(isCleanProblem)).toHaveLength(6);
  });

  it('covers every area', () => {
    const areas = frameworkProblems.map((problem) => problem.frameworkArea);

    expect(new Set(areas)).toEqual(new Set(FRAMEWORK_AREAS[framework]));
  });

  it('has clean and flawed problems in the same free topics, so that a topic reveals no verdict', () => {
    const freeProblems = frameworkProblems.filter((problem) => problem.level !== 'advanced');
    const cleanTopics = freeProblems.filter(isCleanProblem).map((problem) => problem.topic);
    const flawedTopics = freeProblems
      .filter((problem) => !isCleanProblem(problem))
      .map((problem) => problem.topic);

    expect(new Set(cleanTopics)).toEqual(new Set(flawedTopics));
  });
});

describe.each(['beginner', 'intermediate'])('clean %s problems', (level) => {
  const levelProblems = problems.filter((problem) => problem.level === level);

  it.each<[string, (problem: Problem) => number]>([
    ['line count', (problem) => getProblemLines(problem).length],
    ['file count', (problem) => problem.files.length],
    ['description length', (problem) => problem.description.length],
  ])('stay within the %s of the flawed ones', (_, getSize) => {
    const flawedSizes = levelProblems.filter((problem) => !isCleanProblem(problem)).map(getSize);

    const outliers = levelProblems.filter(
      (problem) =>
        getSize(problem) < Math.min(...flawedSizes) || getSize(problem) > Math.max(...flawedSizes),
    );

    expect(outliers.map((problem) => problem.id)).toEqual([]);
  });
});

it('mixes several categories in every advanced problem', () => {
  const singleCategoryProblems = problems.filter(
    ({ level, issues }) =>
      level === 'advanced' && new Set(issues.map((issue) => issue.category)).size < 2,
  );

  expect(singleCategoryProblems.map((problem) => problem.id)).toEqual([]);
});

it('has 14 topic guides', () => {
  expect(topics).toHaveLength(14);
});

it('has a problem for every topic', () => {
  expect(new Set(problems.map((problem) => problem.topic))).toEqual(
    new Set(topics.map((topic) => topic.id)),
  );
});

it('uses every glossary term in some problem', () => {
  const usedIds = problems
    .flatMap((problem) => [problem, ...problem.issues])
    .flatMap(({ glossaryIds }) => glossaryIds);

  expect(new Set(usedIds)).toEqual(new Set(glossary.map((term) => term.id)));
});
