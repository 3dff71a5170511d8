/* global TextEncoder */

/** Counts code points, as the server does. `String.length` counts an emoji twice. */
export const countCharacters = text => Array.from(text).length;

export const countUtf8Bytes = text => new TextEncoder().encode(text).length;
