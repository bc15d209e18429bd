import { type ComponentProps, memo } from 'react';

import { Picture } from '@/components/ui/Picture';
import { useAccount } from '@/hooks/useAccount';
import { useChatStore } from '@/hooks/useChatStore';

interface ChatPhotoProps extends Pick<ComponentProps<typeof Picture>, 'fit' | 'label' | 'className'> {
  /** A media URL or a local URI. */
  source: string;
}

/** A private photo. It bypasses the disk cache, which outlives the session. */
export const ChatPhoto = memo(function ChatPhoto({ source, ...props }: ChatPhotoProps) {
  const { api } = useAccount();
  const uri = useChatStore((state) => state.photoUrisByUrl[source] ?? source);
  const headers = uri.startsWith('/') ? api.authorizationHeaders : undefined;
  return <Picture source={uri} headers={headers} cachePolicy="memory" {...props} />;
});
