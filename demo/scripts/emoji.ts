import { createRequire } from 'node:module';

// Required, not imported, so that the type checker does not read 99 MB of JSON.
const { icons }: { icons: Record<string, { body: string }> } = createRequire(import.meta.url)(
  '@iconify-json/fluent-emoji/icons.json',
);

/** SVG for one of Microsoft's Fluent Emoji (MIT), with its top left corner at x, y. */
export function emoji(name: string, x: number, y: number, size: number): string {
  const icon = icons[name];
  if (!icon) throw new Error(`There is no picture "${name}"`);
  return `<g transform="translate(${x} ${y}) scale(${size / 32})">${icon.body}</g>`;
}
