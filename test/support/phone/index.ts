export * from '../samples.ts';
export * from './answers.ts';
export * from './listingForm.ts';
export * from './nativeMap.ts';
export * from './setUpApp.tsx';
export * from './user.ts';
