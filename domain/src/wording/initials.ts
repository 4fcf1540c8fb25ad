export function initialsOf(name: string): string {
  const initials = name.split(/[\s_]+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  // "María de la Cueva" is MC. A name written all in lower case keeps every word.
  const capitals = initials.filter((initial) => initial === initial.toUpperCase());
  return (capitals.length > 1 ? capitals : initials).slice(0, 2).join('').toUpperCase();
}
