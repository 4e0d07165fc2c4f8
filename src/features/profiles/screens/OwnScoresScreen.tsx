import type { ReactElement } from 'react';
import { ProfileBody } from '../components/ProfileBody';
import { useProfile } from '../hooks/useProfile';

export function OwnScoresScreen(): ReactElement {
  return <ProfileBody vm={useProfile()} />;
}
