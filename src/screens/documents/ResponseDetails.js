import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import AttachmentByPath from '../../components/files/AttachmentByPath';
import Attachment from '../../components/forms/Attachment';
import DetailRow from '../../components/lists/DetailRow';
import ListSection from '../../components/lists/ListSection';
import SignatureImage from '../../components/signature/SignatureImage';
import {formatDayAndTime} from '../../utils/dates';
import {BADGES_BY_STATE} from './requestStatus';

/**
 * `response` is an answered request, or the same fields of an unsent response,
 * which has `localPhoto` instead of `correctionPath`.
 */
const ResponseDetails = ({response}) => {
  const {state, reason, correctionText, correctionPath, localPhoto, signature} =
    response;

  return (
    <ListSection>
      <DetailRow label="Answer">
        <Badge {...BADGES_BY_STATE[state]} />
        {Boolean(response.respondedAt) && (
          <AppText variant="secondary">
            Received {formatDayAndTime(response.respondedAt)}
            {response.isOverdue && ', after the due date'}
          </AppText>
        )}
      </DetailRow>
      {state !== 'authorized' && (
        <DetailRow label={state === 'rejected' ? 'Reason' : 'Correction'}>
          <AppText selectable>{reason ?? correctionText}</AppText>
          {Boolean(correctionPath) && (
            <AttachmentByPath path={correctionPath} />
          )}
          {localPhoto && <Attachment attachment={{localFile: localPhoto}} />}
        </DetailRow>
      )}
      <DetailRow label="Signature">
        {signature ? (
          <SignatureImage signature={signature} />
        ) : (
          <AppText color="textSecondary">Not signed</AppText>
        )}
      </DetailRow>
    </ListSection>
  );
};

export default ResponseDetails;
