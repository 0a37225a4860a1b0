/** Replacement text by placeholder name. */
export type Placeholders = Record<string, string>;

/** Replaces each `{{name}}` in `text`. Throws on an unknown name or an unmatched brace. */
export function fillPlaceholders(path: string, text: string, placeholders: Placeholders): string {
  const filledText = text.replace(/\{\{([^{}]*)\}\}/g, (placeholder, name: string) => {
    const value = placeholders[name];
    if (value === undefined) throw new Error(`${path} has an unknown placeholder ${placeholder}`);
    return value;
  });

  const malformedPlaceholder = /\S*[{}]\S*/.exec(filledText);
  if (malformedPlaceholder) {
    throw new Error(`${path} has a malformed placeholder ${malformedPlaceholder[0]}`);
  }
  return filledText;
}

/** Renames each placeholder to `prefix.name`. */
export function prefixPlaceholders(prefix: string, placeholders: Placeholders): Placeholders {
  return Object.fromEntries(
    Object.entries(placeholders).map(([name, value]) => [`${prefix}.${name}`, value]),
  );
}

export function mergePlaceholders(groups: readonly Placeholders[]): Placeholders {
  return Object.fromEntries(groups.flatMap((group) => Object.entries(group)));
}
