import {z} from 'zod';

import {optionalNameSchema} from './TextSchemas';

export const profileFormSchema = z.object({
  displayName: optionalNameSchema,
  company: optionalNameSchema,
});

export type ProfileFormValues = z.output<typeof profileFormSchema>;

/** A logo for display. `uri` is absolute, and null until the file is downloaded. */
export type Logo = {uri: string | null};

export type ProfileDetails = ProfileFormValues & {logo: Logo | null};

/** `sourceUri` names the picked temporary file. */
export type LogoChange = {type: 'keep'} | {type: 'remove'} | {type: 'replace'; sourceUri: string};
