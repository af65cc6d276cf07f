import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import classes from './printout.module.css';

/** While this is mounted, printing outputs only its children, each on a page of its own. */
export function Printout({ children }: { children: ReactNode }) {
  return createPortal(<div className={classes.printout}>{children}</div>, document.body);
}
