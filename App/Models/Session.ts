export type Session = {token: string; userId: string; email: string};
