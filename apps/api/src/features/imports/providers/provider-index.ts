import { eq } from 'drizzle-orm';
import { importedRecords } from '../../../db/schema/imports';
import { providers } from '../../../db/schema/providers';
import { iterateWithoutBlocking } from '../batches';
import { InvalidRowError } from '../errors';
import { pickOnlyMatch, splitNameWords } from '../matching';
import { MultiMap } from '../multi-map';
import type { ImportContext } from '../planner';
import type { ProviderReference } from '../records';
import { selectSourceColumns, type TrackedRecord } from '../source-values';

type ProviderValues = Pick<typeof providers.$inferSelect, 'name' | 'specialty' | 'npi' | 'active'>;
type SourceValues = ProviderValues & { roleSourceIds: string[] };

export interface TrackedProvider extends TrackedRecord<SourceValues> {
  current: ProviderValues;
  isChanged?: boolean;
  version: number;
}

export const SEVERAL_PROVIDERS = 'This matches several providers. Add or check the NPI.';
export const UNKNOWN_PROVIDER = 'No provider matches. Add or import the providers first.';

const TITLES = new Set(['dr', 'dra', 'doctor', 'prof', 'mr', 'mrs', 'ms']);
const CREDENTIALS =
  /[\s,]+(m\.?d|d\.?o|ph\.?d|[dfp]?np(-b?c)?|pa(-c)?|aprn|rn|cnm|dds|dmd|dpm|mbbs|mph)\.?(?=[\s,]|$)/gi;

/** "Osei, Amara, MD" and "Dr. Amara Osei" both give `amara`, `osei`. */
function splitProviderName(name = ''): string[] {
  const splitWords = (text: string) =>
    splitNameWords(text.split(',').reverse().join(' ')).filter((word) => !TITLES.has(word));
  const words = splitWords(name.replace(CREDENTIALS, ''));
  // In "Anh Do", the last word is the surname.
  return words.length > 1 ? words : splitWords(name);
}

function containsAll(words: string[], otherWords: string[]): boolean {
  return otherWords.every((word) => words.includes(word));
}

/** The practice's providers, and those that the rows of a file add. */
export class ProviderIndex {
  readonly providers = new Set<TrackedProvider>();
  private readonly byNpi = new MultiMap<TrackedProvider>();
  private readonly bySourceId = new MultiMap<TrackedProvider>();
  private readonly byRoleSourceId = new MultiMap<TrackedProvider>();
  private readonly byName = new MultiMap<TrackedProvider>();
  private readonly bySurname = new MultiMap<TrackedProvider>();

  /** Call it again after a change to the provider's identifiers. */
  addProvider(provider: TrackedProvider): void {
    const { current, imported } = provider;
    this.providers.add(provider);
    this.byNpi.add(current.npi, provider);
    this.bySourceId.add(provider.sourceId, provider);
    for (const id of imported?.roleSourceIds ?? []) this.byRoleSourceId.add(id, provider);
    for (const words of [current.name, imported?.name].map(splitProviderName)) {
      this.byName.add(words.join(' '), provider);
      this.bySurname.add(words.at(-1), provider);
    }
  }

  findByIdentifier({ npi, sourceId, roleSourceId }: ProviderReference) {
    const matches = [
      ...this.byNpi.get(npi),
      ...this.bySourceId.get(sourceId),
      ...this.byRoleSourceId.get(roleSourceId),
    ];
    const provider = pickOnlyMatch(matches, SEVERAL_PROVIDERS);
    if (provider && hasOtherNpi(provider, npi)) {
      throw new InvalidRowError('The provider ID belongs to a provider with a different NPI.');
    }
    return provider;
  }

  listNamesakes({ name, npi }: ProviderReference): TrackedProvider[] {
    const namesakes = this.byName.get(splitProviderName(name).join(' '));
    return namesakes.filter((provider) => !hasOtherNpi(provider, npi));
  }

  getProvider(reference: ProviderReference): TrackedProvider {
    const provider =
      this.findByIdentifier(reference) ??
      pickOnlyMatch(this.listNamesakes(reference), SEVERAL_PROVIDERS) ??
      pickOnlyMatch(this.listByPartialName(reference), SEVERAL_PROVIDERS);
    if (!provider) throw new InvalidRowError(UNKNOWN_PROVIDER);
    return provider;
  }

  /** A schedule may omit given names, as in "Dr. Osei", or add a middle name. */
  private listByPartialName({ name, npi }: ProviderReference): TrackedProvider[] {
    const words = splitProviderName(name);
    return this.bySurname.get(words.at(-1)).filter((provider) => {
      const storedWords = splitProviderName(provider.current.name);
      const isPartialMatch = containsAll(storedWords, words) || containsAll(words, storedWords);
      return isPartialMatch && !hasOtherNpi(provider, npi);
    });
  }
}

function hasOtherNpi({ current }: TrackedProvider, npi: string | undefined): boolean {
  return npi !== undefined && current.npi !== null && current.npi !== npi;
}

export async function loadProviderIndex({ transaction, scope }: ImportContext) {
  const { id, version, name, specialty, npi, active } = providers;
  const storedProviders = await transaction
    .select({
      id,
      version,
      current: { name, specialty, npi, active },
      ...selectSourceColumns<SourceValues>(),
    })
    .from(providers)
    .leftJoin(importedRecords, eq(importedRecords.subjectId, id))
    .where(eq(providers.practiceId, scope.practiceId));
  const index = new ProviderIndex();
  for await (const provider of iterateWithoutBlocking(storedProviders)) index.addProvider(provider);
  return index;
}
