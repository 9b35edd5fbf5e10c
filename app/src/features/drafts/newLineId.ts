import {nanoid} from '@reduxjs/toolkit';

/** Short, since it need be unique only within one draft, which may store 5,000 of them. */
export const newLineId = () => nanoid(10);
