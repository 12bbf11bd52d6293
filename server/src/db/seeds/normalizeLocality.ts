/** The `zipcodes` package has U+FFFD in place of each accented letter. These are the words in which it occurs. */
const ACCENTED_WORDS = `
  adèle bélair châteauguay chaudière côte dorothée émard émile épiphanie félicien françois gaspé gaspésie geneviève
  grâce hébertville île îles jérôme jonquière lamèque lanaudière laterrière léonard lévis mère métabetchouan
  montérégie pelé québec région rivière rivières témiscamingue thérèse
`;

const WORD_BY_CORRUPTED_WORD = new Map(
  ACCENTED_WORDS.trim()
    .split(/\s+/)
    .map((word) => [word.replace(/[^a-z]/g, '\uFFFD'), word]),
);

const LOWER_CASE_WORDS = new Set('and aux d de des du of s sur the'.split(' '));

/** The words after a city's name that say which part of it a postal area covers. */
const SECTOR_PATTERN =
  /( (&|and|central|inner|outer|upper|lower|mid-\w+|riverbank|(north|south)?(east|west)|north|south))+( .* government)?$/;

function normalizeWord(corruptedWord: string): string {
  const word = WORD_BY_CORRUPTED_WORD.get(corruptedWord) ?? corruptedWord;
  return LOWER_CASE_WORDS.has(word) ? word : word.charAt(0).toUpperCase() + word.slice(1);
}

/** Turns the package's name for a postal area into a place name: `Quebec City East` becomes `Québec`. */
export function normalizeLocality(name: string): string {
  return name
    .toLowerCase()
    .replace(/ \(.*/, '')
    .replace(SECTOR_PATTERN, '')
    .replace(/^quebec (city|provincial government)$/, 'québec')
    .replace(/^(downtown |old )?montreal$/, 'montréal')
    .replaceAll('- ', '-')
    .replace(/[\p{L}\uFFFD]+/gu, normalizeWord)
    .replace(/^the/, 'The')
    .replaceAll("'", '’');
}
