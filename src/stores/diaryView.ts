import { create } from 'zustand';

import { toLocalDate, toLocalTime, type LocalDate } from '@/domain/dates';
import { getDefaultMeal, type Meal } from '@/domain/meals';

interface DiaryView {
  today: LocalDate;
  /** The date that Today shows and Search logs to. */
  selectedDate: LocalDate;
  /** The meal of the time of day, as of the last `setClock`. */
  defaultMeal: Meal;
  /** The meal that Search logs to; null selects `defaultMeal`. */
  searchMeal: Meal | null;
  /** Increases whenever Search is opened, which starts it afresh. */
  searchSessionId: number;
}

/** The start-up sequence calls `setClock` before the first screen renders. */
export const useDiaryView = create<DiaryView>()(() => ({
  today: '',
  selectedDate: '',
  defaultMeal: 'snacks',
  searchMeal: null,
  searchSessionId: 0,
}));

/** Records the current time. On a new day the view moves to it, so nothing is logged to the old. */
export function setClock(now: number): void {
  const today = toLocalDate(now);
  const isNewDay = today !== useDiaryView.getState().today;
  useDiaryView.setState({
    defaultMeal: getDefaultMeal(toLocalTime(now)),
    ...(isNewDay && { today, selectedDate: today, searchMeal: null }),
  });
}

export function selectDate(selectedDate: LocalDate): void {
  useDiaryView.setState({ selectedDate });
}

export function selectSearchMeal(searchMeal: Meal): void {
  useDiaryView.setState({ searchMeal });
}

export function startSearchSession(searchMeal: Meal | null): void {
  useDiaryView.setState((view) => ({ searchMeal, searchSessionId: view.searchSessionId + 1 }));
}
