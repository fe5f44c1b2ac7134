import { Fragment, useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { Button } from './button';
import { Column } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';

const useQuestions = create<{ open: { id: number; sheet: ReactNode }[] }>(() => ({ open: [] }));
let lastId = 0;

/** Shows a sheet from inside a handler and waits for its answer. Null means it was dismissed. */
export function ask<Answer>(
  render: (answer: (value: Answer | null) => void) => ReactNode,
): Promise<Answer | null> {
  const id = ++lastId;
  return new Promise((resolve) => {
    const sheet = render((value) => {
      useQuestions.setState(({ open }) => ({
        open: open.filter((question) => question.id !== id),
      }));
      resolve(value);
    });
    useQuestions.setState(({ open }) => ({ open: [...open, { id, sheet }] }));
  });
}

/** Shows a sheet that takes an `onClose`, and waits until it closes. */
export const openSheet = <Props extends { onClose: () => void }>(
  Content: ComponentType<Props>,
  props: Omit<Props, 'onClose'>,
): Promise<unknown> =>
  ask((answer) => <Content {...(props as Props)} onClose={() => answer(null)} />);

interface Question {
  title: string;
  /** One paragraph each. */
  lines?: readonly string[];
}

/** The first answer is drawn as the main one. */
export function choose<Answer>({
  title,
  lines = [],
  answers,
}: Question & { answers: { label: string; value: Answer }[] }): Promise<Answer | null> {
  return ask<Answer>((answer) => (
    <Sheet
      title={title}
      onClose={() => answer(null)}
      footer={answers.map(({ label, value }, index) => (
        <Button
          key={label}
          label={label}
          kind={index === 0 ? 'primary' : 'secondary'}
          onPress={() => answer(value)}
        />
      ))}
    >
      <Column inset gap="sm">
        {lines.map((line, index) => (
          <Text key={index}>{line}</Text>
        ))}
      </Column>
    </Sheet>
  ));
}

export async function confirm({
  yes,
  no,
  ...question
}: Question & { yes: string; no: string }): Promise<boolean> {
  const answers = [
    { label: yes, value: true },
    { label: no, value: false },
  ];
  return (await choose({ ...question, answers })) ?? false;
}

export function QuestionHost(): ReactNode {
  useEffect(() => () => useQuestions.setState({ open: [] }), []);
  return useQuestions(({ open }) => open).map(({ id, sheet }) => (
    <Fragment key={id}>{sheet}</Fragment>
  ));
}
