/** The signed-in user, for the screens behind sign-in. */
import type { Me } from '@tamis/shared/api/profile';
import { createContext, use, useState } from 'react';

export const MeContext = createContext<Me | undefined>(undefined);

export function useMe(): Me {
  const me = use(MeContext);
  // A screen can render once more on its way out, after the user has gone.
  const [atMount] = useState(me);
  const user = me ?? atMount;
  if (!user) throw new Error('useMe is for the screens behind sign-in');
  return user;
}
