import type { Day, WallTime } from '../time';
import type { Chart, Tag, Term, Values } from './terms';

export interface Calendar {
  now: WallTime;
  today: Day;
  /** 3/4 is in March. */
  monthFirst: boolean;
}

type Item = Tag | `${Tag}?`;
type ValueOf<I> = I extends `${infer T extends Tag}?` ? Values[T] | undefined : Values[I & Tag];

export interface Rule {
  tag: Tag;
  items: { tag: Tag; optional: boolean }[];
  build(values: unknown[], calendar: Calendar): unknown;
  bias: number;
}

/** Rules by the tag that they can start with, and that item's place in the rule. */
export type Grammar = Map<Tag, { rule: Rule; index: number }[]>;

/** The bias of a rule that should give way to any other use of its words. */
export const RELUCTANT = -0.7;
/** These only break a tie between two readings of the same words. */
export const WINS_TIES = 0.1;
export const LOSES_TIES = -0.1;

/**
 * Terms that follow `pattern` make a term of `tag`, unless `build` returns false. It weighs what
 * its parts weigh, plus `bias`.
 */
export function rule<T extends Tag, const Pattern extends readonly Item[]>(
  tag: T,
  pattern: Pattern,
  build: (
    values: { [Index in keyof Pattern]: ValueOf<Pattern[Index]> },
    calendar: Calendar,
  ) => Values[T] | false,
  bias = 0,
): Rule {
  const items = pattern.map((item) => ({
    tag: item.replace('?', '') as Tag,
    optional: item.endsWith('?'),
  }));
  return { tag, items, build: build as Rule['build'], bias };
}

export function indexRules(rules: readonly Rule[]): Grammar {
  const grammar: Grammar = new Map();
  for (const rule of rules) {
    for (const [index, { tag, optional }] of rule.items.entries()) {
      grammar.set(tag, [...(grammar.get(tag) ?? []), { rule, index }]);
      if (!optional) break;
    }
  }
  return grammar;
}

// With one term for each tag and length, this bounds the work at a word, so time is linear.
const LONGEST_TERM = 14;

/** Adds all that the rules can make. It runs backwards, so whatever follows a term is ready. */
export function applyRules(chart: Chart, grammar: Grammar, calendar: Calendar): void {
  function startRules({ tag, value, from, to, weight }: Term): void {
    for (const { rule, index } of grammar.get(tag) ?? []) {
      const values: unknown[] = [];
      values[index] = value;
      follow(rule, index + 1, values, from, to, weight + rule.bias);
    }
  }

  function follow(
    rule: Rule,
    index: number,
    values: unknown[],
    from: number,
    to: number,
    weight: number,
  ): void {
    const item = rule.items[index];
    if (!item) {
      const value = to - from <= LONGEST_TERM && rule.build(values, calendar);
      if (value !== false) keep({ tag: rule.tag, value, from, to, weight } as Term);
      return;
    }
    chart[to]?.forEach((next) => {
      if (next.tag !== item.tag) return;
      values[index] = next.value;
      follow(rule, index + 1, values, from, next.to, weight + next.weight);
    });
    values[index] = undefined;
    if (item.optional) follow(rule, index + 1, values, from, to, weight);
  }

  function keep(term: Term): void {
    const terms = chart[term.from] ?? [];
    const rival = terms.find(({ tag, to }) => tag === term.tag && to === term.to);
    if (rival && rival.weight >= term.weight) return;
    terms[rival ? terms.indexOf(rival) : terms.length] = term;
    startRules(term);
  }

  for (const terms of [...chart].reverse()) [...terms].forEach(startRules);
}
