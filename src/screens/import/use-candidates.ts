import { candidateOf, type Candidate, type Person } from '../../domain/import/people';
import { needsCountry } from '../../domain/phones';
import { mapPaced } from '../../domain/progress';
import { useCountry } from '../shared/country';
import type { RunPaced } from '../shared/pace';
import { useShop } from '../shared/shop';

/** Reads people's numbers, asking for the country if it matters. Null if the owner backs out. */
export function useCandidates(
  runPaced: RunPaced,
): (people: readonly Person[]) => Promise<Candidate[] | null> {
  const { confirm } = useCountry();
  const { settings } = useShop();
  return async (people) => {
    const isLocal = people.some(({ phones }) => phones.some(({ number }) => needsCountry(number)));
    const country = isLocal ? await confirm() : settings.country;
    if (country === null) return null;
    return runPaced((pace) => mapPaced(people, pace, (person) => candidateOf(person, country)));
  };
}
