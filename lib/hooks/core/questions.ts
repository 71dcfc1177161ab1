import { create } from 'zustand';
import { translator } from './device';

export interface Question<Answer extends string = string> {
  title: string;
  message?: string;
  /** Shown in this order. */
  choices: { answer: Answer; label: string; look?: 'primary' | 'danger' }[];
}

interface OpenQuestion extends Question {
  id: number;
  settle(answer: string | null): void;
}

/** Oldest first. The first is on screen. */
export const useQuestions = create<{ waiting: OpenQuestion[] }>(() => ({ waiting: [] }));

let questionsAsked = 0;

/** Resolves to null when the dialog is closed without an answer. */
export function ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const open: OpenQuestion = {
      ...question,
      id: ++questionsAsked,
      settle(answer) {
        useQuestions.setState(({ waiting }) => ({ waiting: waiting.filter((other) => other !== open) }));
        resolve(answer as Answer | null);
      },
    };
    useQuestions.setState(({ waiting }) => ({ waiting: [...waiting, open] }));
  });
}

interface Confirmation extends Omit<Question, 'choices'> {
  action: string;
  look?: 'primary' | 'danger';
  cancel?: string;
}

/** Resolves to whether the user chose the action. */
export async function confirm({ action, look = 'primary', cancel, ...text }: Confirmation): Promise<boolean> {
  const choices = [
    { answer: 'yes', label: action, look },
    { answer: 'no', label: cancel ?? translator.t('common.cancel') },
  ];
  return (await ask({ ...text, choices })) === 'yes';
}
