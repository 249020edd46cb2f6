import type { NewContentReport, ReportReason } from '@exerta/domain/schemas/contentReport';
import type { PublicUser } from '@exerta/domain/schemas/publicUser';
import { useState, type ReactNode } from 'react';

import { reportContent } from '@/api/posts';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useToast } from '@/components/ui/Toast';
import { useAccount } from '@/hooks/useAccount';

import { useBlockPerson } from '../people/useBlockPerson';

const REPORT_OPTIONS: { reason: ReportReason; icon: IconName; title: string }[] = [
  { reason: 'spam', icon: 'megaphone', title: 'Spam or a scam' },
  { reason: 'harassment', icon: 'sad', title: 'Harassment or hate' },
  { reason: 'inappropriate', icon: 'eye-off', title: 'Nudity or violence' },
  { reason: 'other', icon: 'help-circle', title: 'Something else' },
];

interface ContentMenuProps extends Omit<NewContentReport, 'reason'> {
  author: PublicUser;
  onDelete: () => Promise<void>;
}

/**
 * The menu of a post or a comment: Delete for the user's own, otherwise Report and Block. It needs
 * the content's ID as `key`, or a recycled list row would keep it open for other content.
 */
export function ContentMenu({ author, postId, commentId, onDelete }: ContentMenuProps): ReactNode {
  const { api, userId } = useAccount();
  const { showSuccess, showError } = useToast();
  const requestConfirmation = useConfirmation();
  const confirmBlock = useBlockPerson(author);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const noun = commentId === null ? 'post' : 'comment';
  const menuTitle = commentId === null ? 'Post options' : 'Comment options';

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: `Delete this ${noun}?`,
      message: 'It will be removed for everyone. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await onDelete().catch(showError);
  }

  function sendReport(reason: ReportReason): void {
    reportContent(api, { postId, commentId, reason }).then(
      () => showSuccess(`Thanks. We’ll review this ${noun}.`),
      showError,
    );
  }

  const authorActions: SheetAction[] = [
    { icon: 'trash', title: `Delete ${noun}`, isDestructive: true, onPress: confirmDeletion },
  ];
  const readerActions: SheetAction[] = [
    {
      icon: 'flag',
      iconColor: 'warning',
      title: `Report ${noun}`,
      subtitle: 'The author won’t know who reported it',
      onPress: () => setIsReportOpen(true),
    },
    {
      icon: 'ban',
      title: `Block ${author.displayName}`,
      isDestructive: true,
      onPress: confirmBlock,
    },
  ];

  return (
    <>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={menuTitle}
        onPress={() => setIsMenuOpen(true)}
        className="-mr-3"
      />
      <ActionSheet
        title={menuTitle}
        actions={author.id === userId ? authorActions : readerActions}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
      <ActionSheet
        title="What’s wrong with it?"
        actions={REPORT_OPTIONS.map(({ reason, ...row }) => ({
          ...row,
          iconColor: 'warning',
          onPress: () => sendReport(reason),
        }))}
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}
