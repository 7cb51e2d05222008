/** @import { StackScreenProps } from '@react-navigation/stack' */

/** @typedef {Record<'SignIn' | 'Paywall' | 'Onboarding' | 'Home' | 'Search' | 'Places' | 'Settings', undefined>} Routes */
/** @typedef {Pick<StackScreenProps<Routes>, 'navigation'>} ScreenProps */

export {};
