import { create } from 'zustand';

import type { LocalDate } from '@/domain/dates';
import type { Meal } from '@/domain/meals';

interface DiaryView {
  today: LocalDate;
  /** The date that Today shows and Search logs to. */
  selectedDate: LocalDate;
  /** The meal that Search logs to; null selects it by time of day. */
  searchMeal: Meal | null;
  /** Increases whenever Search is opened, which starts it afresh. */
  searchSessionId: number;
}

/** The start-up sequence calls `setToday` before the first screen renders. */
export const useDiaryView = create<DiaryView>()(() => ({
  today: '',
  selectedDate: '',
  searchMeal: null,
  searchSessionId: 0,
}));

/** Records the current date. On a new day the view moves to it, so nothing is logged to the old. */
export function setToday(today: LocalDate): void {
  if (today === useDiaryView.getState().today) return;
  useDiaryView.setState({ today, selectedDate: today, searchMeal: null });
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
