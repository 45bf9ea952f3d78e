// React Native provides this global at run time, but its type declarations omit it.
declare const performance: {now(): number};
