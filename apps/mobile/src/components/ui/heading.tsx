import { Text, type TextProps } from './text';

/** Level 1 names a screen, and level 2 a part of one. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 }) {
  return <Text role="heading" aria-level={level} variant="heading" {...props} />;
}
