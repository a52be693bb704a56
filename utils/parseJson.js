/** Returns the value of the JSON `text`, or undefined when its syntax is invalid. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (error.name === 'SyntaxError') return undefined;
    throw error;
  }
}
