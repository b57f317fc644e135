/** RFC 8187 also escapes four characters that `encodeURIComponent` keeps. */
export function formatContentDisposition(fileName: string): string {
  const encodedName = encodeURIComponent(fileName).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return `attachment; filename*=UTF-8''${encodedName}`;
}
