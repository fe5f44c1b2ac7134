/** The two parts of the message that the app writes. */
export interface Parts {
  heading: string;
  times: string;
}

/** The owner's text, and what the app had written when they typed it. */
export interface Edit {
  text: string;
  over: Parts;
}

export const unedited = (over: Parts): Edit => ({ text: `${over.heading}\n${over.times}`, over });

/** Brings each part that the owner left whole up to date, and keeps their words around it. */
export function refreshed(edit: Edit, written: Parts): Edit {
  let { text, over } = edit;
  for (const part of ['heading', 'times'] as const) {
    const start = `\n${text}\n`.indexOf(`\n${over[part]}\n`);
    if (start < 0) continue;
    text = text.slice(0, start) + written[part] + text.slice(start + over[part].length);
    over = { ...over, [part]: written[part] };
  }
  return { text, over };
}
