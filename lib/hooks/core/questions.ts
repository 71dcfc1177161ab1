import { create } from 'zustand';

export interface Question<Answer extends string = string> {
  title: string;
  message?: string;
  /** Shown in this order. */
  choices: { answer: Answer; label: string; look?: 'primary' | 'danger' }[];
}

interface OpenQuestion extends Question {
  settle(answer: string | null): void;
}

/** Oldest first. The first is on screen, unless another dialog is open. */
export const useQuestions = create<{ waiting: OpenQuestion[]; otherDialogs: number }>(() => ({
  waiting: [],
  otherDialogs: 0,
}));

/** Time for a dialog to be gone from the screen. */
const CLOSING_MS = 150;

/** iOS presents one dialog at a time, and never shows one that was refused. Returns how to let go. */
export function holdQuestions(): () => void {
  const add = (count: number): void =>
    useQuestions.setState(({ otherDialogs }) => ({ otherDialogs: otherDialogs + count }));
  add(1);
  return () => void setTimeout(() => add(-1), CLOSING_MS);
}

/** Resolves to null when the dialog is closed without an answer. */
export function ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const open: OpenQuestion = {
      ...question,
      settle(answer) {
        useQuestions.setState(({ waiting }) => ({ waiting: waiting.filter((other) => other !== open) }));
        resolve(answer as Answer | null);
      },
    };
    useQuestions.setState(({ waiting }) => ({ waiting: [...waiting, open] }));
  });
}
