/** @type {import('.').QueueOperation[]} */
export default [];
