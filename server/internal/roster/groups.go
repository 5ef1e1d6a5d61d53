package roster

import (
	"slices"
	"strings"

	"riverpost/server/internal/user"
)

// groupIndex finds groups by the names in a file. A group that does not exist yet has no ID.
type groupIndex struct {
	groupsByKey map[string]user.Group
	// maxPartCount is the most parts into which splitGroupNames divides an existing group's name.
	maxPartCount int
}

func newGroupIndex(groups []user.Group) groupIndex {
	index := groupIndex{groupsByKey: map[string]user.Group{}, maxPartCount: 1}
	for _, group := range groups {
		parts := splitGroupNames(group.Name)
		index.groupsByKey[buildGroupKey(parts)] = group
		index.maxPartCount = max(index.maxPartCount, len(parts))
	}
	return index
}

// resolveGroups returns the distinct groups that names refer to.
func (i groupIndex) resolveGroups(names []string) []user.Group {
	var groups []user.Group
	for len(names) > 0 {
		group, partCount := i.resolveFirstGroup(names)
		groups = append(groups, group)
		names = names[partCount:]
	}
	slices.SortFunc(groups, func(first, second user.Group) int { return strings.Compare(first.Name, second.Name) })
	return slices.Compact(groups)
}

// resolveFirstGroup prefers the longest match, so an existing "Health, Wellness" is not divided.
// A new group keeps the spelling of its first occurrence.
func (i groupIndex) resolveFirstGroup(names []string) (group user.Group, partCount int) {
	for partCount = min(len(names), i.maxPartCount); partCount > 0; partCount-- {
		if group, exists := i.groupsByKey[buildGroupKey(names[:partCount])]; exists {
			return group, partCount
		}
	}
	group = user.Group{Name: names[0]}
	i.groupsByKey[buildGroupKey(names[:1])] = group
	return group, 1
}

// buildGroupKey ignores case, and the curly apostrophe that phone keyboards substitute.
func buildGroupKey(parts []string) string {
	return strings.ReplaceAll(strings.ToLower(strings.Join(parts, ",")), "’", "'")
}
