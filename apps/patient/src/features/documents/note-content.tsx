import type { PatientDocument } from '@portal/domain';
import { CallOfficeButton } from '../../layout/call-office-button';
import { Card } from '../../ui/card';
import { ScrollContent } from '../../ui/screen';
import { Column } from '../../ui/stack';
import { Heading, Text } from '../../ui/text';
import { DocumentOrigin } from './document-origin';
import { useDocumentReadMark } from './use-document-read-mark';

export function NoteContent({ document }: { document: PatientDocument }) {
  useDocumentReadMark(document);
  return (
    <ScrollContent>
      <Card>
        <Heading variant="display">{document.title}</Heading>
        <Column gap="lg">
          <DocumentOrigin document={document} />
          <Text selectable>{document.body}</Text>
        </Column>
      </Card>
      <CallOfficeButton practice={document.practice} />
    </ScrollContent>
  );
}
