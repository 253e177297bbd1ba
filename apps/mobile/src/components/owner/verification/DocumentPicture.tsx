import { Button, Photo } from '@/components/ui';
import { usePrivatePictureQuery } from '@/store/verificationApi';

export function DocumentPicture({ url, label }: { url: string | null; label: string }) {
  const picture = usePrivatePictureQuery(url ?? '', { skip: !url, refetchOnMountOrArgChange: false });
  if (picture.isError)
    return <Button small variant="outline" label="Picture did not load. Retry" onPress={picture.refetch} />;
  return (
    <Photo
      url={picture.currentData}
      label={label}
      fit="contain"
      emptyIcon="document-text-outline"
      className={`rounded-xl bg-well ${url ? 'h-44' : 'h-24'}`}
    />
  );
}
