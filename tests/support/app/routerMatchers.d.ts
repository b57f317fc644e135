// Expo Router's test library registers this matcher, but declares no type for it.
declare namespace jest {
  interface Matchers<R> {
    toHavePathnameWithParams(pathnameWithParams: string): R;
  }
}
