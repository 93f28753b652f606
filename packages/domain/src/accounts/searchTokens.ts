const MAX_TOKEN_LENGTH = 40;

/** Returns the value to look up in Account.searchTokens for a typed query. */
export function toSearchToken(query: string): string {
  return foldText(query).slice(0, MAX_TOKEN_LENGTH).trim();
}

/**
 * Returns every prefix of the email, of the name from each of its words on,
 * and of the first and last names in both orders. One array-contains query
 * then finds a patient with no filtering on the client.
 */
export function createSearchTokens(name: string, email: string): string[] {
  const words = foldText(name).split(' ');
  const firstName = words[0];
  const lastName = words[words.length - 1];
  const phrases = [
    email,
    `${firstName} ${lastName}`,
    `${lastName} ${firstName}`,
    ...words.map((_word, index) => words.slice(index).join(' ')),
  ];
  return [...new Set(phrases.map(toSearchToken).flatMap(listPrefixes))];
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .replace(/[\s,-]+/g, ' ')
    .trim()
    .toLowerCase();
}

function listPrefixes(phrase: string): string[] {
  const characters = [...phrase];
  return characters.map((_character, index) =>
    characters
      .slice(0, index + 1)
      .join('')
      .trim(),
  );
}
