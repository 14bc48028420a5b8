import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

test.each(['en', 'fr'])('each field of the %s listing fits its store’s limit', (language) => {
  const listing = readFileSync(`appstore/listing.${language}.md`, 'utf8');
  const fields = [...listing.matchAll(/^## (.+) \((\d+)\)\n([^#]+)/gm)];
  expect(fields).toHaveLength(6);
  for (const [, name, limit, text] of fields)
    expect(text.trim().length, name).toBeLessThanOrEqual(Number(limit));
});
