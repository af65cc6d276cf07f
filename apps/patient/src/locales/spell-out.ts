/** Makes screen readers speak a phone or card number one character at a time. */
export function spellOutCharacters(text: string): string {
  return (text.match(/[a-z\d+]/gi) ?? []).join(' ');
}
