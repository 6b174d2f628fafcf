import { NotFoundScreen } from '@/components/shell/not-found-screen';

export default function NotFoundRoute() {
  return (
    <NotFoundScreen title="Nothing here" message="That link doesn’t lead anywhere in Awaynote." />
  );
}
