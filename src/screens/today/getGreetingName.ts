/** The first word, unless that is a title, an initial or a symbol, such as "Dr.", "J." or an emoji. */
export function getGreetingName(fullName: string): string {
  const [firstWord = ''] = fullName.split(/\s/);
  const isTitleOrInitial = /[.,]$|^(dr|miss|mrs?|ms|mme)$/i.test(firstWord);
  const hasLetter = /\p{L}/u.test(firstWord);
  return hasLetter && !isTitleOrInitial ? firstWord : fullName;
}
