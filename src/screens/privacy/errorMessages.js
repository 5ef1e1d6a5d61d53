export default {
  deletion_not_requested:
    'This person has just withdrawn their request, so nothing was deleted.',
};
