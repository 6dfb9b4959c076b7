import { summarizeProgress } from './summarizeProgress.js';

const CURRENT_WEEK = '2027-01-04';
const dog = { weeklyGoalM: 5000, weeklyGoalHistory: [] };

test('lists twelve weeks that end with the current one, even without sessions', () => {
    const { weeks } = summarizeProgress(dog, [], CURRENT_WEEK);

    expect(weeks).toHaveLength(12);
    expect([weeks[0].weekStartDate, weeks.at(-1).weekStartDate]).toEqual(['2026-10-19', CURRENT_WEEK]);
});

test('marks the weeks that end before hideBeforeAt as hidden', () => {
    const { weeks } = summarizeProgress(dog, [], CURRENT_WEEK, new Date(2026, 11, 30).getTime());

    expect(weeks.filter((week) => !week.isHidden).map((week) => week.weekStartDate)).toEqual([
        '2026-12-28',
        CURRENT_WEEK,
    ]);
});
