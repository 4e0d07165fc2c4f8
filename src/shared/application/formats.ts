import { createContext, useContext } from 'react';
import { createFormats, type Formats } from '../../../core/locales/formats';

// Before there is a company there is no currency; ISO 4217 calls that XXX.
export const FormatsContext = createContext<Formats>(
  createFormats({ locale: 'en', currency: 'XXX', timeZone: 'UTC' }),
);

/** Writes money, quantities and dates for the user's locale, the company's currency and the project's time zone. */
export const useFormats = (): Formats => useContext(FormatsContext);
