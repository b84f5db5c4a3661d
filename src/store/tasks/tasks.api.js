import { api, cursorPaging } from '../api.js';

const ALL_TAGS = ['Projects', 'Tasks'];

const getProjectTag = id => ({ type: 'Projects', id });
const getTaskTag = id => ({ type: 'Tasks', id });

/** buildRequest(queryArg) returns {url, params?}, and listTags(queryArg, result) the provided tags. */
function definePagedQuery(build, buildRequest, listTags) {
    return build.infiniteQuery({
        infiniteQueryOptions: cursorPaging,
        query: ({ queryArg, pageParam }) => {
            const { url, params } = buildRequest(queryArg);
            return { url, params: { ...params, cursor: pageParam } };
        },
        providesTags: (result, _error, queryArg) => listTags(queryArg, result),
    });
}

function listProjectTags(_queryArg, result) {
    const projects = result?.pages.flatMap(page => page.items) ?? [];
    return ['Projects', ...projects.map(project => getProjectTag(project.id))];
}

export const tasksApi = api.injectEndpoints({
    endpoints: build => ({
        listProjects: definePagedQuery(
            build,
            params => ({ url: '/projects', params }),
            listProjectTags,
        ),
        getProject: build.query({
            query: id => ({ url: `/projects/${id}` }),
            providesTags: (_result, _error, id) => [getProjectTag(id)],
        }),
        listProjectTasks: definePagedQuery(
            build,
            ({ projectId, status }) => ({
                url: `/projects/${projectId}/tasks`,
                params: { status },
            }),
            ({ projectId }) => [getProjectTag(projectId)],
        ),
        listProjectAssignees: definePagedQuery(
            build,
            projectId => ({ url: `/projects/${projectId}/assignees` }),
            projectId => [getProjectTag(projectId)],
        ),
        createProject: build.mutation({
            query: body => ({ method: 'POST', url: '/projects', body }),
            invalidatesTags: ['Projects'],
        }),
        updateProject: build.mutation({
            query: ({ id, ...body }) => ({ method: 'PATCH', url: `/projects/${id}`, body }),
            invalidatesTags: ALL_TAGS,
        }),

        listMyTasks: definePagedQuery(
            build,
            ({ isDone }) => ({ url: isDone ? '/tasks/done' : '/tasks' }),
            () => ['Tasks'],
        ),
        getTask: build.query({
            query: id => ({ url: `/tasks/${id}` }),
            providesTags: (_result, _error, id) => [getTaskTag(id)],
        }),
        createTask: build.mutation({
            query: body => ({ method: 'POST', url: '/tasks', body }),
            invalidatesTags: ALL_TAGS,
        }),
        updateTask: build.mutation({
            query: ({ id, ...body }) => ({ method: 'PATCH', url: `/tasks/${id}`, body }),
            invalidatesTags: ALL_TAGS,
        }),
        deleteTask: build.mutation({
            query: id => ({ method: 'DELETE', url: `/tasks/${id}` }),
            invalidatesTags: ALL_TAGS,
        }),

        listTaskComments: definePagedQuery(
            build,
            taskId => ({ url: `/tasks/${taskId}/comments` }),
            taskId => [getTaskTag(taskId)],
        ),
        addTaskComment: build.mutation({
            query: ({ taskId, ...body }) => ({
                method: 'POST',
                url: `/tasks/${taskId}/comments`,
                body,
            }),
            invalidatesTags: (_result, _error, { taskId }) => [getTaskTag(taskId)],
        }),
    }),
});

export const {
    useAddTaskCommentMutation,
    useCreateProjectMutation,
    useCreateTaskMutation,
    useDeleteTaskMutation,
    useUpdateProjectMutation,
    useUpdateTaskMutation,
} = tasksApi;
