type ParsedUrl = Record<'href' | 'protocol' | 'host' | 'username' | 'password', string>;

// Node.js, browsers and Expo all provide URL, but the ECMAScript typings of this package do not.
declare const URL: { canParse(text: string): boolean; new (text: string): ParsedUrl };

/** Refuses credentials too, because `https://clinic.example@other.example` disguises its host. */
export function parseHttpsUrl(text: string): ParsedUrl | undefined {
  if (!URL.canParse(text)) return undefined;
  const url = new URL(text);
  return url.protocol === 'https:' && !url.username && !url.password ? url : undefined;
}
